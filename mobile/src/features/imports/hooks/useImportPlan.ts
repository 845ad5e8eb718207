import type { OrderTarget } from "@tallyway/domain/spreadsheets/buildOrder";
import {
  detectLayout,
  listMissingFields,
  listRepeatedFields,
  type ImportField,
  type SheetLayout,
} from "@tallyway/domain/spreadsheets/columns";
import { ImportError } from "@tallyway/domain/spreadsheets/importErrors";
import { importSheet, type SheetImport } from "@tallyway/domain/spreadsheets/importSheet";
import type { ImportOptions } from "@tallyway/domain/spreadsheets/readRow";
import type { Sheet } from "@tallyway/domain/spreadsheets/sheet";
import { useMemo, useState } from "react";
import type { Spreadsheet } from "../pickSpreadsheet";

interface Selection {
  sheet: Sheet;
  layout: SheetLayout;
  options: ImportOptions;
}

export interface ImportPlan extends Selection {
  /** Null while a required field has no column, or a field has two. */
  result: SheetImport | ImportError | null;
  selectSheet: (sheet: Sheet) => void;
  mapColumn: (columnIndex: number, field: ImportField | null) => void;
  addOptions: (options: ImportOptions) => void;
}

function createSelection(sheet: Sheet): Selection {
  return { sheet, layout: detectLayout(sheet), options: {} };
}

function selectBestSheet({ sheets }: Spreadsheet): Selection {
  const countFields = ({ layout }: Selection): number => layout.fields.filter(Boolean).length;
  return sheets
    .map(createSelection)
    .reduce((best, selection) => (countFields(selection) > countFields(best) ? selection : best));
}

export function useImportPlan(spreadsheet: Spreadsheet, { carrierId, timeZone }: OrderTarget): ImportPlan {
  const [selection, setSelection] = useState(() => selectBestSheet(spreadsheet));
  const { sheet, layout, options } = selection;
  const result = useMemo(() => {
    if (listMissingFields(layout).length > 0 || listRepeatedFields(layout).length > 0) return null;
    try {
      return importSheet(sheet, layout, { carrierId, timeZone }, options);
    } catch (error) {
      if (error instanceof ImportError) return error;
      throw error;
    }
  }, [sheet, layout, options, carrierId, timeZone]);

  return {
    ...selection,
    result,
    selectSheet: (nextSheet) => setSelection(createSelection(nextSheet)),
    mapColumn: (columnIndex, field) =>
      setSelection({
        ...selection,
        layout: {
          ...layout,
          fields: layout.fields.map((current, index) => (index === columnIndex ? field : current)),
        },
      }),
    addOptions: (addedOptions) => setSelection({ ...selection, options: { ...options, ...addedOptions } }),
  };
}
