type SingularKey = `${string}_one`;

/**
 * The keys of an English catalogue with any text. `_one` forms are optional because Indonesian and
 * Thai have no singular; the catalogue test requires them of Turkish.
 */
export type Translation<English> = {
  [Key in Exclude<keyof English, SingularKey>]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
} & { [Key in Extract<keyof English, SingularKey>]?: string };
