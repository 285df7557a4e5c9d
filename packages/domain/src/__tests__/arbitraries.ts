import fc from "fast-check";

import { limits, priceLine } from "..";

export const seeded = { seed: 20270106, numRuns: 200 };

const price = fc.integer({ min: 0, max: limits.priceInMinorUnits });

export const validLine = fc
  .integer({ min: 1, max: limits.caseSize })
  .chain((caseSize) =>
    fc.record(
      {
        id: fc.uuid(),
        productId: fc.uuid(),
        lineType: fc.constantFrom("sale", "distribution"),
        cases: fc.integer({ min: 0, max: limits.quantity }),
        splits: fc.integer({ min: 0, max: caseSize - 1 }),
        caseSize: fc.constant(caseSize),
        casePrice: price,
        unitPrice: price,
      },
      { noNullPrototype: true },
    ),
  )
  .filter((line) => line.cases + line.splits > 0)
  .map((line) => ({ ...line, lineTotal: priceLine(line) }));

export const validLines = fc
  .uniqueArray(validLine, { minLength: 1, maxLength: 20, selector: (line) => line.productId })
  .filter((lines) => new Set(lines.map((line) => line.id)).size === lines.length);
