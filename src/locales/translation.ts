/** Korean and Chinese have the single plural category `other`. */
type EnglishOnlyPluralKey = `${string}_${'one' | 'two' | 'few'}`;

/** The keys that a translation of the English object `Source` must have. */
export type Translation<Source> = Source extends string
  ? string
  : {
      [Key in Exclude<keyof Source, EnglishOnlyPluralKey>]: Translation<
        Source[Key]
      >;
    };
