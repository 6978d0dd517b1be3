// The package ships no type declarations.
declare module 'zipcodes' {
  interface PostcodeRecord {
    zip: string;
    city: string;
    state: string;
    country: string;
    latitude: number | null;
    longitude: number | null;
  }

  const zipcodes: { codes: Record<string, PostcodeRecord> };
  export default zipcodes;
}
