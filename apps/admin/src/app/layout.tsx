import type { Metadata } from "next";
import type { ReactNode } from "react";

import { Panel } from "@/components/shell/Panel";

import "./globals.css";

export const metadata: Metadata = { title: { default: "Sales CRM", template: "%s · Sales CRM" } };

export default function RootLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <html lang="en">
      <body>
        <Panel>{children}</Panel>
      </body>
    </html>
  );
}
