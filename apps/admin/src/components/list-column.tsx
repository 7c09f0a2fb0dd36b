import type { ReactNode } from 'react';
import {
  DataTable,
  type DataTableColumnProps,
  type RaRecord,
  useTranslateLabel,
} from 'react-admin';

/** A column of a `RecordList`. In a narrow list, each cell shows its own `data-label`. */
export function ListColumn<Row extends object = RaRecord>(
  props: DataTableColumnProps<Row>,
): ReactNode {
  const translateLabel = useTranslateLabel();
  const { label, source } = props;
  return <DataTable.Col<Row> {...props} data-label={translateLabel({ label, source })} />;
}
