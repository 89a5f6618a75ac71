import { validateName } from "@/core/input/validateName";

test("trims the name before checking its length", () => {
  expect(validateName("  Deep ", 4, [])).toEqual({ ok: true, value: "Deep" });
});

test.each(["", "  ", "\u200b"])("rejects the blank name %j", (text) => {
  expect(validateName(text, 30, []).message).toBe("Name is required");
});

test("rejects a name over the limit", () => {
  expect(validateName("a".repeat(31), 30, []).message).toBe("Name must be 30 characters or fewer");
});

test.each(["CAFÉ ROOF", " café  roof ", "Cafe\u0301 roof"])("rejects %j as a duplicate", (text) => {
  expect(validateName(text, 30, ["Home", "Café roof"]).message).toBe("The name “Café roof” is already in use");
});

test("accepts a name that extends another", () => {
  expect(validateName("Home 2", 30, ["Home"]).ok).toBe(true);
});
