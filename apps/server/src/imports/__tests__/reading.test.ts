import { formatMoney, money } from "@sales-crm/domain";
import fc from "fast-check";
import { zipSync } from "fflate";
import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";

import { matchHeaders } from "../reading/headers";
import { PRODUCT_HEADER, productsCsv, read, workbook } from "./files";

const CLEAN = `${PRODUCT_HEADER},Description
00123,Café crème,12,1234.50,2.50,"Rich, dark and roasted for the morning trade at £2 or €3"
A-2,"The ""best"" sauce",1000,24.00,0.05,"Two lines,
the second of them short"
`;

const CLEAN_VALUES = [
  {
    sku: "00123",
    name: "Café crème",
    caseSize: 12,
    casePrice: 123450,
    unitPrice: 250,
    description: "Rich, dark and roasted for the morning trade at £2 or €3",
  },
  {
    sku: "A-2",
    name: 'The "best" sauce',
    caseSize: 1000,
    casePrice: 2400,
    unitPrice: 5,
    description: "Two lines,\nthe second of them short",
  },
];

const delimitedBy = (delimiter) => CLEAN.replace(/,(?![ \n])/g, delimiter);
const products = (...rows) => read("products", [PRODUCT_HEADER, ...rows].join("\n"));
const refusal = (status, words) => ({ status, message: expect.stringContaining(words) });

describe("files as people save them", () => {
  it.each(
    Object.entries({
      "a clean file": CLEAN,
      semicolons: delimitedBy(";"),
      tabs: delimitedBy("\t"),
      "decimal commas": delimitedBy(";").replace(/(\d)\.(\d)/g, "$1,$2"),
      "currency signs": CLEAN.replace("24.00", "£24")
        .replace("2.50", "2.5 EUR")
        .replace("0.05", "US$ .05"),
      "thousands separators": CLEAN.replace("1234.50", '"1,234.50"').replace("1000", '"1,000"'),
      "thousands points and spaces": delimitedBy(";")
        .replace("1234.50", "1.234,50 €")
        .replace("1000", "1\u00a0000"),
      "a byte-order mark": `\ufeff${CLEAN}`,
      "Windows-1252": iconv.encode(CLEAN, "windows-1252"),
      "UTF-16": iconv.encode(delimitedBy("\t"), "utf-16le", { addBOM: true }),
      CRLF: CLEAN.replaceAll("\n", "\r\n"),
      "a title above the header": `Price list, spring\n\nPrinted by;the office\n${delimitedBy(";")}`,
      "a title that starts as a picture file would": `BMW parts\n${CLEAN}`,
      "empty rows": CLEAN.replace("\nA-2", "\n\n,,,,,\nA-2"),
      "other letter case": CLEAN.replace(
        PRODUCT_HEADER,
        "sku,NAME,case_size,CasePrice,Unit Price (£)",
      ),
      "stray spaces": CLEAN.replace("SKU,", " SKU , ").replace(
        "00123,Café crème,12",
        " 00123 , Café crème , 12 ",
      ),
      "a line break in a name": CLEAN.replace("Café crème", '"Café \n crème"'),
      "a delimiter after every row": CLEAN.replaceAll('"\n', '",\n'),
      "a repeated header": CLEAN.replace("A-2", `${PRODUCT_HEADER},Description\nA-2`),
      "zeros guarded by a formula": CLEAN.replace("00123", '="00123"'),
      "a workbook with a cover sheet and padded numbers": workbook(
        [["Read me"]],
        [
          ["Price list"],
          [...PRODUCT_HEADER.split(","), "Description"],
          [
            { attributes: ' s="1"', value: 123 },
            "Café crème",
            12,
            1234.5,
            2.5,
            CLEAN_VALUES[0].description,
          ],
          ["A-2", 'The "best" sauce', 1000, 24, 0.15 - 0.1, CLEAN_VALUES[1].description],
        ],
      ),
    }),
  )("reads %s", async (_name, file) => {
    expect(await read("products", file)).toEqual({ values: CLEAN_VALUES, problems: [] });
  });

  it("finds the encoding where the first accent is far down the file", async () => {
    const text = `${productsCsv(5000)}\nZ,Crème brûlée,1,1,1`;
    for (const encoding of ["utf8", "windows-1252"]) {
      const { values } = await read("products", iconv.encode(text, encoding));
      expect(values.at(-1).name).toBe("Crème brûlée");
    }
  });

  it("reads any price in either convention exactly", () =>
    fc.assert(
      fc.asyncProperty(fc.nat(99_999_999), fc.boolean(), async (amount, continental) => {
        const written = formatMoney(money(amount), "EUR");
        const cell = continental
          ? written.replace(/[.,]/g, (mark) => (mark === "." ? "," : "."))
          : written;
        expect((await products(`A,Tea,1,"${cell}",1`)).values[0].casePrice).toBe(amount);
      }),
      { seed: 1 },
    ));

  it("takes headers that it does not know, once they are mapped", async () => {
    const file = "Kundenliste\nNr;Firma;Ort\n007;Müller, Söhne;Köln\n008;Laden;Bonn";
    const { values } = await read("customers", file, { code: "nr", name: "Firma", town: "" });
    expect(values).toEqual([
      { code: "007", name: "Müller, Söhne" },
      { code: "008", name: "Laden" },
    ]);
  });
});

describe("what is ambiguous or broken", () => {
  it.each([
    ['A,Tea,12,"1,234",2', 'Case price "1,234" could mean 1234 or 1.234'],
    ["A,Tea,12,1.234,2.50", 'Case price "1.234" has more than two decimals'],
    ["A,Tea,12,about 3,2", 'Case price "about 3" is not a number'],
    ["A,Tea,12,1.2.3,2", 'Case price "1.2.3" is not a number'],
    ["A,Tea,12,-1,2", "A price must be from 0.00 to 999999.99"],
    ["A,Tea,1.5,1,2", "Case size must be a whole number"],
    ["A,,12,,2", "Name is required. Case price is required"],
    ["A,Te\0a,12,1,2", "Name holds a character that cannot be stored"],
    ["5.01E+12,Tea,12,1,2", "was shortened by a spreadsheet"],
    ["A,Tea, green,12,1,2", "This row has 6 cells but the header has 5"],
    ["A,Tea,1,2", "This row has 4 cells but the header has 5"],
    ['A,"Tea,12,1,2', "A quotation mark is out of place"],
  ])("names the row of %j", async (row, message) => {
    expect(await products("OK,Jam,1,1,1", "", row)).toEqual({
      values: [expect.objectContaining({ sku: "OK" })],
      problems: [{ row: 4, message: expect.stringContaining(message) }],
    });
  });

  it("names a shifted row whose last cell is empty", async () => {
    const file = "Code,Name,Town,Phone\n1,Shop,Rye,\n2,Smith, Sons,Rye,\n3,Deli,Rye,";
    expect((await read("customers", file)).problems.map(({ row }) => row)).toEqual([3]);
  });

  it("does not settle a price by a file that uses both marks", async () => {
    const { problems } = await products('A,Tea,1,"2,50",2.50', 'B,Jam,1,"1,234",1');
    expect(problems).toEqual([{ row: 3, message: expect.stringContaining("could mean") }]);
  });

  it("takes neither of two rows that disagree about a SKU, and one of two that agree", async () => {
    expect(await products("A,Tea,1,1,1", "a ,Tea,1,2,1", "B,Jam,1,1,1", "B,Jam,1,1,1")).toEqual({
      values: [expect.objectContaining({ sku: "B" })],
      problems: [
        { row: 2, message: 'SKU "A" is also on row 3' },
        { row: 3, message: 'SKU "a" is also on row 2' },
        { row: 5, message: 'SKU "B" is also on row 4' },
      ],
    });
  });

  it("names a workbook's error value", async () => {
    const failed = { attributes: ' t="e"', value: "#N/A" };
    const { problems } = await read(
      "products",
      workbook([
        ["SKU", "Case price"],
        ["A", failed],
      ]),
    );
    expect(problems).toEqual([{ row: 2, message: 'Case price "#N/A" is not a number' }]);
  });
});

describe("matching headers", () => {
  it("leaves a field alone when two headers fit it equally", () => {
    const headers = ["Code", "Old case price", "New case price", "Price"];
    expect(matchHeaders("products", headers)).toEqual({ sku: "Code" });
  });
});

describe("files that are refused whole", () => {
  const farCell = (row, column) => `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>`;

  it.each([
    ["nothing", () => " \n", refusal(400, "empty")],
    [
      "no SKU column",
      () => "Colour,Name\nRed,Tea",
      refusal(400, "Choose the column that holds the SKU"),
    ],
    [
      "bytes that are not text",
      () => Buffer.from(Array.from({ length: 4000 }, (_, n) => (n % 3 ? n * 37 : 0))),
      refusal(400, ""),
    ],
    [
      "a workbook cut short",
      () => workbook([["SKU"]]).subarray(0, 200),
      refusal(400, "cannot be read"),
    ],
    [
      "another kind of archive",
      () => zipSync({ "a.xml": new Uint8Array(9) }),
      refusal(400, "cannot be read"),
    ],
    ["200,001 rows", () => productsCsv(200_001), refusal(413, "200,000 rows")],
    ["millions of empty cells", () => ",".repeat(11_000_000), refusal(413, "10,000,000 cells")],
    [
      "a workbook with a far corner",
      () => workbook(farCell(1, "XFD") + farCell(900_000, "A")),
      refusal(413, "cells"),
    ],
    [
      "a workbook that unpacks hugely",
      () => workbook(" ".repeat(151 * 2 ** 20)),
      refusal(413, "150 MB"),
    ],
  ])(
    "%s",
    async (_name, file, expected) => {
      await expect(read("products", file())).rejects.toMatchObject(expected);
    },
    60_000,
  );

  it("a mapping that names no field or no header", async () => {
    await expect(read("products", CLEAN, { sku: "SKU", colour: "Name" })).rejects.toThrow(
      '"colour" is not one of',
    );
    await expect(read("products", CLEAN, { sku: "Ref" })).rejects.toThrow(
      'no column "Ref" for SKU',
    );
  });
});
