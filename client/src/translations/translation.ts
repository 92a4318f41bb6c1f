/** The keys of the English `Messages`, so that a missing or extra key fails the type check. */
export type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};
