interface Plural {
  one: string;
  other: string;
}

type SameKeys<T> = { [Key in keyof T]: T[Key] extends string ? string : SameKeys<T[Key]> };

/** Every dotted path that ends in a text or in the two forms of a plural. */
export type PathsOf<T> = {
  [Key in keyof T & string]: T[Key] extends string | Plural ? Key : `${Key}.${PathsOf<T[Key]>}`;
}[keyof T & string];

export interface Texts<T> {
  en: T;
  de: NoInfer<SameKeys<T>>;
  is: NoInfer<SameKeys<T>>;
}

/** The compiler holds German and Icelandic to exactly the keys of English. */
export function defineTexts<T>(texts: Texts<T>): Texts<T> {
  return texts;
}
