import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';
import { messageAt } from './FieldAt';

interface FirstIssue {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds all of the page's content. */
  contentRef: RefObject<View | null>;
  views: Map<string, View>;
  /** Without `paths`, the fields that show an issue. */
  reveal: (paths?: string[]) => void;
}

/** Scrolls to the topmost field that has an issue, once the issues have been drawn. */
export function useFirstIssue(errors: FieldErrors): FirstIssue {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [views] = useState(() => new Map<string, View>());
  const [wanted, setWanted] = useState<{ paths?: string[] } | null>(null);

  useEffect(() => {
    const content = contentRef.current;
    if (!wanted || !content) return;
    const { paths } = wanted;
    const faulty = [...views].filter(([path]) => paths?.includes(path) ?? messageAt(errors, path));
    if (faulty.length || paths) setWanted(null);
    let top = Infinity;
    for (const [, view] of faulty) {
      view.measureLayout(content, (_x, y) => {
        top = Math.min(top, y);
        scrollRef.current?.scrollTo({ y: top });
      });
    }
  }, [wanted, errors, views]);

  return { scrollRef, contentRef, views, reveal: (paths) => setWanted({ paths }) };
}
