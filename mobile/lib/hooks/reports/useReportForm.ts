import { zodResolver } from '@hookform/resolvers/zod';
import type { Report } from '@patrol/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { reportForm } from '@/lib/schemas/reportForm';
import { contentOf, saveTyping } from '@/lib/services/work/commands/reportTyping';
import {
  readConflict,
  typedContent,
  type ReportConflict,
  type ReportContent,
} from '@/lib/services/work/queries/reports';
import { errorMessage } from '@/lib/utils/errorMessage';
import { mergeChanges } from '@/lib/utils/merge';
import { sameData } from '@/lib/utils/sameData';
import { singleFlight } from '@/lib/utils/singleFlight';
import { useSession } from '../account/useSession';
import { useStoreQuery } from '../data/useStoreQuery';

export interface ReportForm {
  form: UseFormReturn<ReportContent>;
  /** Resolves once the form and the stored report agree. */
  save: () => Promise<void>;
  /** True from a change until the phone has stored it. */
  saving: boolean;
  saveError: string | null;
  /** Saves, and from now on shows all that is missing. True if nothing is. */
  checkForSubmission: () => Promise<boolean>;
}

/** Only the word waits this long, so that it does not flicker between keys. The write never waits. */
const SAY_SAVED_AFTER_MS = 500;

const savesUnderWay = new Map<string, Promise<void>>();

/** Resolves once what was typed into a report is stored, though its form may have closed. */
export const typingSaved = async (id: string): Promise<void> => savesUnderWay.get(id);

/** A form that is the stored report: each change is saved at once, and each outside change shows. */
export function useReportForm(report: Report): ReportForm {
  const session = useSession();
  const submitting = useRef(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const [saving, setSaving] = useState(false);
  const [initial] = useState(() => contentOf(report));
  const form = useForm<ReportContent>({
    defaultValues: initial,
    resolver: (...args) =>
      zodResolver(reportForm(report, session.clock.now(), submitting.current))(...args),
  });

  const [save] = useState(() => {
    let base = initial;
    // The form changes its values in place.
    const snapshot = (): ReportContent => JSON.parse(JSON.stringify(form.getValues()));
    return singleFlight(async () => {
      const typed = snapshot();
      try {
        base = await saveTyping(session, report.id, base, typed);
      } catch (error) {
        setSaveError(errorMessage(error));
        throw error;
      }
      setSaveError(null);
      // Keys pressed during the write are newer than its result.
      const shown = snapshot();
      const next = mergeChanges(typed, shown, base);
      for (const name of Object.keys(next) as (keyof ReportContent)[]) {
        if (!sameData(next[name], shown[name])) form.setValue(name, next[name]);
      }
    });
  });

  useEffect(() => {
    // A failure is shown as `saveError`, and the next change tries again.
    const keepUp = (): void => void save().catch(() => undefined);
    let changes = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function saveChange(): void {
      const change = ++changes;
      clearTimeout(timer);
      setSaving(true);
      void form.trigger();
      const saved = save();
      savesUnderWay.set(report.id, saved);
      saved.then(
        () => {
          if (savesUnderWay.get(report.id) === saved) savesUnderWay.delete(report.id);
          if (change === changes) timer = setTimeout(() => setSaving(false), SAY_SAVED_AFTER_MS);
        },
        () => setSaving(false),
      );
    }
    const stops = [
      form.watch(saveChange).unsubscribe,
      session.store.subscribe((topics) => topics.has('report') && keepUp()),
    ];
    keepUp();
    void form.trigger();
    return () => stops.forEach((stop) => stop());
  }, [form, save, session, report.id]);

  return {
    form,
    save,
    saving,
    saveError,
    async checkForSubmission() {
      submitting.current = true;
      await save();
      return form.trigger();
    },
  };
}

export const useReportConflict = (id: string): UseQueryResult<ReportConflict | null> =>
  useStoreQuery(['reportConflict', id], ['report', typedContent(id).topic], (tx) =>
    readConflict(tx, id),
  );
