// Loaded with --import into the real server, which then moves its clock forward on an IPC message.
const RealDate = Date;
let offsetMs = 0;

globalThis.Date = class extends RealDate {
  constructor(...args) {
    super(...(args.length > 0 ? args : [RealDate.now() + offsetMs]));
  }
};

process.on('message', (forwardMs) => {
  offsetMs += forwardMs;
  process.send('moved');
});
process.channel.unref();
