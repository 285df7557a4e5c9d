"use client";

import type { ReactNode } from "react";

import { Page } from "@/components/ui/Page";

import { CompanySettings } from "./CompanySettings";
import { OwnPassword } from "./OwnPassword";

export function SettingsPage(): ReactNode {
  return (
    <div className="max-w-3xl">
      <Page title="Settings" subtitle="For the whole company, and your own password.">
        <CompanySettings />
        <OwnPassword />
      </Page>
    </div>
  );
}
