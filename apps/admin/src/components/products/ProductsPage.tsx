"use client";

import { formatCount, pictureUrl } from "@sales-crm/domain";
import { FileUp, Images, Package } from "lucide-react";
import type { ReactNode } from "react";

import { RecordsPage } from "@/components/records/RecordsPage";
import { Badge } from "@/components/ui/Badge";
import { ButtonLink } from "@/components/ui/Button";
import { RowTitle } from "@/components/ui/Table";
import { useCompany } from "@/lib/company";

import { Picture } from "./Picture";
import { productEditor } from "./product-editor";

const IMPORT = "/products/import/";

export function ProductsPage(): ReactNode {
  const { amount } = useCompany();
  return (
    <RecordsPage
      title="Products"
      subtitle="The catalogue on every tablet."
      editor={productEditor}
      actions={
        <>
          <ButtonLink href="/products/pictures/" icon={Images}>
            Pictures
          </ButtonLink>
          <ButtonLink href={IMPORT} icon={FileUp}>
            Import
          </ButtonLink>
        </>
      }
      empty={{
        icon: Package,
        text: "Reps cannot take an order until there are some. Your price list is the quickest way in.",
        action: (
          <ButtonLink href={IMPORT} look="tinted">
            Import products
          </ButtonLink>
        ),
      }}
      columns={[
        {
          header: "Product",
          cell: ({ name, sku, imageUrl, active }) => (
            <div className="flex items-center gap-3">
              <Picture src={imageUrl && pictureUrl(imageUrl, "thumbnail")} className="size-11" />
              <RowTitle
                detail={
                  <>
                    {sku} {!active && <Badge tone="red">Withdrawn</Badge>}
                  </>
                }
              >
                {name}
              </RowTitle>
            </div>
          ),
        },
        { header: "Category", from: "medium", cell: ({ category }) => category },
        {
          header: "Case size",
          from: "small",
          figure: true,
          cell: ({ caseSize }) => formatCount(caseSize),
        },
        { header: "Case price", figure: true, cell: ({ casePrice }) => amount(casePrice) },
        {
          header: "Unit price",
          from: "small",
          figure: true,
          cell: ({ unitPrice }) => amount(unitPrice),
        },
      ]}
    />
  );
}
