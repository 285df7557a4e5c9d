"use client";

import { Compass } from "lucide-react";
import type { ReactNode } from "react";

import { ButtonLink } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

export default function NotFound(): ReactNode {
  return (
    <EmptyState icon={Compass} title="There is no such page" text="Check the address.">
      <ButtonLink href="/orders/">Go to orders</ButtonLink>
    </EmptyState>
  );
}
