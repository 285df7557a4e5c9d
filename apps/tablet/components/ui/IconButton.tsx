import type { ComponentProps, ReactNode } from "react";

import { Button } from "./Button";
import type { IconName } from "./Icon";

type IconButtonProps = Omit<ComponentProps<typeof Button>, "iconOnly"> & { icon: IconName };

export function IconButton(props: IconButtonProps): ReactNode {
  return <Button variant="plain" tone="neutral" iconOnly {...props} />;
}
