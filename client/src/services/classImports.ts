import { calendarRoutes } from "@foyer/contract/calendar";
import { classImportRoutes } from "@foyer/contract/classImports";
import type { ClassImport } from "@foyer/contract/classImports";
import type { RouteResponse } from "@foyer/contract/core/route";
import type { UseMutationResult } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { useAdapters } from "../adapters/useAdapters";
import { i18n } from "../translations/i18n";
import { callApi } from "./api";
import { decodeIcsFile } from "./ics/decoding";
import { assertIcsFileSize, parseIcsFile } from "./icsImport";
import type { ParsedIcsFile } from "./icsImport";
import { useApiMutation, usePagedQuery, useRouteMutation } from "./routeHooks";
import type { PagedQuery, RouteMutation } from "./routeHooks";
import { useSchool } from "./school";

const IMPORT_LISTS = [classImportRoutes.list, calendarRoutes.list];
/** The largest import is several megabytes. */
const UPLOAD_OPTIONS = { timeoutMs: 120_000 };

export interface ImportPreview extends RouteResponse<typeof classImportRoutes.preview> {
  file: ParsedIcsFile & { fileName: string };
}

export function getTimetableName(timetable: { calendarName: string; fileName: string }): string {
  return timetable.calendarName || timetable.fileName || i18n.t("calendar.imports.unnamed");
}

export function useClassImports(): PagedQuery<ClassImport> {
  return usePagedQuery(classImportRoutes.list, { query: {} });
}

/** Lets the user choose a file, and reads it without saving anything. Null if they choose none. */
export function usePickTimetable(): UseMutationResult<ImportPreview | null, Error, void> {
  const { readFileBytes } = useAdapters();
  const { timeZone } = useSchool();
  return useApiMutation(async () => {
    // No type filter: Android often labels a downloaded .ics file as application/octet-stream.
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) return null;
    assertIcsFileSize(asset.size ?? 0);
    const text = decodeIcsFile(await readFileBytes(asset.uri));
    const file = { ...parseIcsFile(text, timeZone), fileName: asset.name };
    return { file, ...(await callApi(classImportRoutes.preview, { body: file }, UPLOAD_OPTIONS)) };
  });
}

export function useImportClasses(): RouteMutation<typeof classImportRoutes.create, ParsedIcsFile> {
  return useApiMutation((body) => callApi(classImportRoutes.create, { body }, UPLOAD_OPTIONS), {
    invalidates: IMPORT_LISTS,
  });
}

export function useDeleteClassImport(): RouteMutation<typeof classImportRoutes.delete> {
  return useRouteMutation(classImportRoutes.delete, { invalidates: IMPORT_LISTS });
}
