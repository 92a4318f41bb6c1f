import { expect, test } from "vitest";
import { formatCoordinates, parseCoordinates } from "./coordinates.ts";

test.each([
  ["45.78, 4.87", 45.78, 4.87],
  ["45.78,4.87", 45.78, 4.87],
  ["45,78 4,87", 45.78, 4.87],
  ["45,78, 4,87", 45.78, 4.87],
  ["45,78,4,87", 45.78, 4.87],
  ["45,78 ; 4,87", 45.78, 4.87],
  ["45,78 4.87", 45.78, 4.87],
  [" (45.78,\u00a04.87)\r\n", 45.78, 4.87],
  ["45.78\t4.87", 45.78, 4.87],
  ["45, 4", 45, 4],
  ["45,4.87", 45, 4.87],
  ["45.78,4", 45.78, 4],
  ["−33.45, -70.66", -33.45, -70.66],
  ["45.78° n, 4.87° e", 45.78, 4.87],
  ["47,22° N, 1,55° O", 47.22, -1.55],
  ["4.87E 45.78N", 45.78, 4.87],
  [`45°46'48.0"N 4°52'12.0"E`, 45.78, 4.87],
  ["33° 27′ 00″ S, 70° 39′ 36″ W", -33.45, -70.66],
])("parses %j", (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({ coordinates: { lat, lng } });
  expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({ coordinates: { lat, lng } });
});

test.each([
  ["45,78", "coordinates_ambiguous"],
  ["45,78,4", "coordinates_ambiguous"],
  ["45.78", "coordinates_incomplete"],
  ["45.78, ", "coordinates_incomplete"],
  ["45.78, 4.87, 170", "coordinates_malformed"],
  ["45.78N 4.87S", "coordinates_malformed"],
  ["45°75'N 4°52'E", "coordinates_malformed"],
  ["Main Hall", "coordinates_malformed"],
  ["145.78, 4.87", "latitude_out_of_range"],
  ["45.78, 487", "longitude_out_of_range"],
])("rejects %j with %s", (text, errorCode) => {
  expect(parseCoordinates(text)).toEqual({ errorCode });
});
