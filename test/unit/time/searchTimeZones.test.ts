import { searchTimeZones } from "@/core/time/searchTimeZones";

test.each([
  ["new y", "America/New_York"],
  ["São Paulo", "America/Sao_Paulo"],
  ["Asia/Kathmandu", "Asia/Kathmandu"],
  ["utc", "UTC"],
])("%j finds %s", (query, expected) => {
  expect(searchTimeZones(query)).toContain(expected);
});

test.each([" ", "ondon"])("%j finds nothing", (query) => {
  expect(searchTimeZones(query)).toEqual([]);
});
