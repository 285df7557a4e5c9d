"use client";

import {
  type Product,
  countOf,
  formatCount,
  limits,
  pictureUrl,
  productSchema,
} from "@sales-crm/domain";
import { useMutation } from "@tanstack/react-query";
import { Images } from "lucide-react";
import { type ReactNode, useState } from "react";

import { FileDrop } from "@/components/ui/FileDrop";
import { Notice } from "@/components/ui/Notice";
import { Page, Section } from "@/components/ui/Page";
import { Progress } from "@/components/ui/Progress";
import { Table, TwoLines } from "@/components/ui/Table";
import { MEGABYTE, refresh, upload } from "@/lib/api";

import { PICTURE_TYPES, Picture } from "./Picture";

const AT_ONCE = 3;
const SHOWN = 24;

export function PicturesPage(): ReactNode {
  const [matched, setMatched] = useState<Product[]>([]);
  const [problems, setProblems] = useState<{ file: string; message: string }[]>([]);

  async function uploadEach(files: Iterable<File>): Promise<void> {
    for (const file of files) {
      try {
        const product = productSchema.parse(
          await upload("/office/pictures", file, limits.pictureBytes),
        );
        setMatched((others) => [product, ...others]);
      } catch (error) {
        setProblems((others) => [
          ...others,
          { file: file.name, message: (error as Error).message },
        ]);
      }
    }
  }

  const uploading = useMutation({
    mutationFn(files: File[]) {
      setMatched([]);
      setProblems([]);
      const queue = files.values();
      return Promise.all(Array.from({ length: AT_ONCE }, () => uploadEach(queue)));
    },
    onSettled: refresh,
  });
  const total = uploading.variables?.length ?? 0;
  const done = matched.length + problems.length;

  return (
    <Page
      title="Upload pictures"
      subtitle="Name each file after its product's SKU, such as J-1040.jpg. It replaces any earlier picture."
      parent={{ title: "products", href: "/products/" }}
    >
      <div className="card space-y-4 p-5">
        <FileDrop
          label="Choose pictures"
          hint={`Or drop them here, as many as you like. JPEG, PNG or WebP, up to ${limits.pictureBytes / MEGABYTE} MB each.`}
          icon={Images}
          accept={PICTURE_TYPES}
          multiple
          disabled={uploading.isPending}
          onChoose={uploading.mutate}
        />
        {uploading.isPending && (
          <Progress
            label={`Uploading: ${formatCount(done)} of ${formatCount(total)}`}
            share={done / total}
          />
        )}
        {uploading.isSuccess && (
          <Notice tone={problems.length > 0 ? "amber" : "green"}>
            Stored {formatCount(matched.length)} of {countOf(total, "picture")}.
          </Notice>
        )}
      </div>
      {problems.length > 0 && (
        <Section title="Not stored" subtitle="Mend these, then choose them again.">
          <Table
            label="Files that were not stored"
            rows={problems}
            columns={[
              {
                header: "File",
                className: "w-2/5 font-medium wrap-anywhere",
                cell: ({ file }) => file,
              },
              { header: "Problem", className: "wrap-anywhere", cell: ({ message }) => message },
            ]}
          />
        </Section>
      )}
      {matched.length > 0 && (
        <Section title="Stored" subtitle={matched.length > SHOWN && `The latest ${SHOWN}`}>
          <ul className="grid grid-cols-[repeat(auto-fill,minmax(16rem,1fr))] gap-3 px-5 pb-5">
            {matched.slice(0, SHOWN).map(({ sku, name, imageUrl }, index) => (
              <li key={matched.length - index} className="flex items-center gap-3">
                <Picture src={imageUrl && pictureUrl(imageUrl, "thumbnail")} className="size-14" />
                <TwoLines detail={sku}>{name}</TwoLines>
              </li>
            ))}
          </ul>
        </Section>
      )}
    </Page>
  );
}
