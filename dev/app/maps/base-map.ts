/** One unit of `landPath` is this fraction of a degree, with x = longitude and y = -latitude. */
export const PATH_UNITS_PER_DEGREE = 1000;

/** The background of the SVG map for one area, served at `GET /dev/base-map`. */
export interface BaseMap {
  landPath: string;
  /** Largest first. */
  towns: { name: string; lat: number; lng: number }[];
}
