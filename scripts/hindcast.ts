import { runOnFolder } from './folder-command.ts';
import { hindcastReport } from './hindcast/report.ts';

runOnFolder(
  'npm run hindcast -- <folder with beaches.csv, beach-days-2023.csv and wind-2023.csv>',
  (folder) => console.log(hindcastReport(folder)),
);
