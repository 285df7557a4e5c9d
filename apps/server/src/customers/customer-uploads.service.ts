import { Injectable } from "@nestjs/common";
import { type CustomerUpload, type Instant, repEditableFields } from "@sales-crm/domain";
import { eq } from "drizzle-orm";

import type { Caller } from "../common/access";
import { ApiError } from "../common/api-error";
import { refuseDuplicate } from "../common/conflicts";
import { Database, type Orm } from "../db/database";
import { customers } from "../db/schema";
import { lockKey } from "../db/sql";
import { notAfter, winningStamp } from "../sync/stamps";
import { derivedColumns } from "./customer-columns";
import { type CustomerRow, everShared, lockCustomer } from "./reach";

@Injectable()
export class CustomerUploadsService {
  constructor(private readonly database: Database) {}

  receive(caller: Caller, upload: CustomerUpload): Promise<void> {
    return this.database
      .write(async (tx, stamp) => {
        await lockKey(tx, upload.id);
        const stored = await lockCustomer(tx, upload.id);
        if (stored && !everShared(stored, caller)) {
          throw new ApiError(403, "forbidden", "This customer is in another territory");
        }
        const updatedAt = await winningStamp(tx, stamp, upload, stored);
        const deletedAt = upload.deletedAt && notAfter(stamp, upload.deletedAt);
        const edit = { ...upload, deletedAt };

        if (!stored) await create(tx, stamp, caller, { ...edit, updatedAt: updatedAt ?? stamp });
        else if (updatedAt && upload.editedFields?.length !== 0) {
          await amend(tx, stamp, stored, { ...edit, updatedAt });
        } else
          await tx.update(customers).set({ changedAt: stamp }).where(eq(customers.id, stored.id));
      })
      .catch(refuseDuplicate);
  }
}

async function create(tx: Orm, stamp: Instant, { territoryId }: Caller, upload: CustomerUpload) {
  if (!territoryId) {
    throw new ApiError(403, "forbidden", "You have no territory yet. Ask head office for one");
  }
  await tx.insert(customers).values({
    ...upload,
    ...(await derivedColumns(tx, upload)),
    territoryId,
    lastVisitAt: upload.lastVisitAt && notAfter(stamp, upload.lastVisitAt),
    changedAt: stamp,
  });
}

async function amend(tx: Orm, stamp: Instant, stored: CustomerRow, upload: CustomerUpload) {
  const fields = upload.editedFields ?? repEditableFields;
  const edits = Object.fromEntries(fields.map((field) => [field, upload[field]]));
  await tx
    .update(customers)
    .set({
      ...edits,
      ...(await derivedColumns(tx, { ...stored, ...edits })),
      updatedAt: upload.updatedAt,
      changedAt: stamp,
    })
    .where(eq(customers.id, stored.id));
}
