"use client";

import { clsx } from "clsx";
import { Check } from "lucide-react";
import type { ReactNode } from "react";

import { tones } from "@/components/ui/Badge";
import { ButtonLink } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";

import { useSteps } from "./steps";

export function StartPage(): ReactNode {
  const steps = useSteps();
  const next = steps.find(({ done }) => !done);
  return (
    <div className="max-w-3xl">
      <Page title="Get started" subtitle="Six steps from an empty server to your first order.">
        <ol className="card divide-y divide-line">
          {steps.map((step, index) => (
            <li key={step.href} className="flex gap-4 p-5">
              <span
                className={clsx(
                  "grid size-9 shrink-0 place-items-center rounded-full font-bold",
                  step.done ? tones.green : step === next ? tones.blue : tones.grey,
                )}
              >
                {step.done ? <Check role="img" aria-label="Done" className="size-5" /> : index + 1}
              </span>
              <div className="flex min-w-0 flex-1 flex-wrap items-center gap-x-6 gap-y-3">
                <div className="min-w-0 flex-1 basis-64">
                  <h2 className="text-base font-bold">{step.title}</h2>
                  <p className="text-muted">{step.done ?? step.text}</p>
                </div>
                {!step.done && (
                  <ButtonLink href={step.href} look={step === next ? "primary" : "plain"}>
                    {step.action}
                  </ButtonLink>
                )}
              </div>
            </li>
          ))}
        </ol>
        {!next && (
          <ButtonLink href="/orders/" look="primary">
            Go to orders
          </ButtonLink>
        )}
      </Page>
    </div>
  );
}
