import { serverAddressField } from "../server-address";

it.each([
  ["crm.example.com", "https://crm.example.com"],
  ["  HTTPS://CRM.Example.com/ ", "https://crm.example.com"],
  ["https://crm.example.com:8443/app/", "https://crm.example.com:8443"],
  ["192.168.1.20:3000", "http://192.168.1.20:3000"],
  ["https://10.0.0.5", "https://10.0.0.5"],
  ["office.local:3000", "http://office.local:3000"],
  ["172.32.0.1", "https://172.32.0.1"],
  ["10.0.0.5.example.com", "https://10.0.0.5.example.com"],
])("reads %j as %s", (typed, origin) => {
  expect(serverAddressField.parse(typed)).toBe(origin);
});

it.each([
  "",
  "head office",
  "ftp://crm.example.com",
  "rep@crm.example.com",
  "crm..com",
  "a.com/x?y",
])("refuses %j", (typed) => {
  expect(() => serverAddressField.parse(typed)).toThrow("Enter an address such as");
});

it("refuses plain HTTP outside a local network", () => {
  expect(() => serverAddressField.parse("http://crm.example.com")).toThrow(
    "must start with https://",
  );
});
