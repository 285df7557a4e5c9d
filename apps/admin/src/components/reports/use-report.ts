import type { ReportQuery } from "@sales-crm/domain";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { z } from "zod";

import { get } from "@/lib/api";

export interface ReportProps {
  scope: ReportQuery;
}

/** Earlier figures are not kept on screen while new ones load: they would be read as the answer. */
export function useReport<Row>(
  name: string,
  row: z.ZodType<Row>,
  scope: ReportQuery,
): UseQueryResult<Row[]> {
  const path = `/office/reports/${name}`;
  return useQuery({
    queryKey: [path, scope],
    queryFn: async () => (await get(path, z.object({ items: z.array(row) }), scope)).items,
  });
}
