/** The shape of an English text tree, so that a missing or stray key in another language fails the build. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
