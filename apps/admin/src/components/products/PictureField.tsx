import { type Product, limits, pictureUrl } from "@sales-crm/domain";
import { ImageUp, X } from "lucide-react";
import { type ReactNode, useEffect, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { IconButton } from "@/components/ui/Button";
import { FileDrop } from "@/components/ui/FileDrop";
import { http, upload } from "@/lib/api";
import { products } from "@/lib/resources";

import { PICTURE_TYPES, Picture } from "./Picture";

/** The stored picture's address, a file still to be uploaded, or none. */
type PictureValue = string | File | null;

/** A change of picture waits for Save, like any other. */
export async function savePicture(product: Product, values: FieldValues): Promise<void> {
  const picture: PictureValue = values.imageUrl;
  const path = `${products.path}/${product.id}/picture`;
  if (picture instanceof File) await upload(path, picture, limits.pictureBytes);
  else if (picture === null && product.imageUrl) await http.delete(path);
}

function usePreview(picture: PictureValue): string | null {
  const [fileUrl, setFileUrl] = useState<string | null>(null);
  useEffect(() => {
    if (!(picture instanceof File)) return;
    const url = URL.createObjectURL(picture);
    setFileUrl(url);
    return () => URL.revokeObjectURL(url);
  }, [picture]);
  return picture instanceof File ? fileUrl : picture && pictureUrl(picture, "thumbnail");
}

export function PictureField(): ReactNode {
  const { field } = useController({ name: "imageUrl" });
  const picture: PictureValue = field.value;
  return (
    <div className="col-span-full flex items-center gap-3">
      <Picture src={usePreview(picture)} alt="The product's picture" className="size-20" />
      <FileDrop
        label="Choose a picture"
        hint={picture instanceof File ? picture.name : "JPEG, PNG or WebP"}
        icon={ImageUp}
        accept={PICTURE_TYPES}
        onChoose={([file]) => field.onChange(file)}
      />
      {picture && (
        <IconButton label="Remove the picture" icon={X} onClick={() => field.onChange(null)} />
      )}
    </div>
  );
}
