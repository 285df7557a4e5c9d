"use client";

import { redirect } from "next/navigation";
import type { ReactNode } from "react";

import { Loaded } from "@/components/ui/Loaded";
import { useList } from "@/lib/queries";
import { orders } from "@/lib/resources";

/** The day starts at the orders, once there are any. */
export function HomePage(): ReactNode {
  return (
    <Loaded query={useList(orders, { pageSize: 1 })}>
      {({ total }) => redirect(total > 0 ? "/orders/" : "/start/")}
    </Loaded>
  );
}
