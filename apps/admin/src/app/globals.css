@import "tailwindcss" source("..");
@import "@fontsource-variable/inter";

@theme {
  --font-sans: "Inter Variable", system-ui, sans-serif;
  --text-caption: 0.8125rem;
  --text-caption--line-height: 1.125rem;
  --shadow-card: 0 1px 2px rgb(15 23 42 / 4%), 0 4px 16px rgb(15 23 42 / 4%);

  --color-*: initial;
  --color-white: #fff;
  --color-scrim: rgb(11 13 18 / 55%);
  --color-page: #f4f6fb;
  --color-card: #fff;
  --color-ink: #0f172a;
  --color-muted: #556074;
  --color-line: rgb(15 23 42 / 8%);
  --color-edge: rgb(15 23 42 / 20%);
  --color-quiet: rgb(15 23 42 / 4%);
  --color-brand: #2563eb;
  --color-danger: #dc2626;
  --color-blue: #1d4ed8;
  --color-blue-tint: rgb(37 99 235 / 10%);
  --color-green: #047857;
  --color-green-tint: rgb(5 150 105 / 8%);
  --color-amber: #92400e;
  --color-amber-tint: rgb(217 119 6 / 12%);
  --color-red: #b91c1c;
  --color-red-tint: rgb(220 38 38 / 10%);
}

/* Paper is always light. */
@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --color-scrim: rgb(0 0 0 / 70%);
    --color-page: #0b0d12;
    --color-card: #1a1d27;
    --color-ink: #f8fafc;
    --color-muted: rgb(248 250 252 / 66%);
    --color-line: rgb(148 163 184 / 18%);
    --color-edge: rgb(148 163 184 / 36%);
    --color-quiet: rgb(255 255 255 / 6%);
    --color-blue: #93c5fd;
    --color-blue-tint: rgb(59 130 246 / 16%);
    --color-green: #6ee7b7;
    --color-green-tint: rgb(16 185 129 / 16%);
    --color-amber: #fcd34d;
    --color-amber-tint: rgb(245 158 11 / 16%);
    --color-red: #fca5a5;
    --color-red-tint: rgb(239 68 68 / 16%);
  }
}

@layer base {
  body {
    @apply min-h-dvh bg-page bg-linear-to-b from-blue-tint/60 to-transparent bg-size-[100%_16rem] bg-no-repeat text-sm text-ink antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-blue;
  }

  button:enabled,
  summary {
    @apply cursor-pointer;
  }

  input[type="checkbox"] {
    @apply size-4.5 shrink-0 cursor-pointer accent-brand;
  }

  ::placeholder {
    @apply text-muted;
  }

  @media screen {
    html:has(dialog[open]) {
      overflow: hidden;
    }
  }
}

@layer components {
  .card {
    @apply rounded-2xl border border-line bg-card shadow-card print:shadow-none;
  }

  .control {
    @apply min-h-11 w-full min-w-0 rounded-xl border border-edge bg-card px-3 text-base -outline-offset-1 disabled:bg-quiet disabled:text-muted aria-invalid:border-red sm:text-sm;
  }

  .overline-label {
    @apply text-xs font-semibold tracking-wide text-muted uppercase;
  }

  .link {
    @apply font-medium text-blue underline underline-offset-2;
  }
}

@media print {
  @page {
    margin: 14mm;
  }

  body {
    background: none;
  }

  /* An open record is printed alone. */
  body:has(dialog[open]) > :not(dialog) {
    display: none;
  }
}
