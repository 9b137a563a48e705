import { countCharacters } from '@patrol/core';
import { useEffect, useId, useState, type ReactElement } from 'react';
import { ReasonField } from '@/components/forms/ReasonField';
import {
  registerDialogHost,
  useDialogStore,
  type AskTextOptions,
  type DialogRequest,
} from '@/lib/stores/dialog';
import { Dialog } from './Dialog';

/** Shows the questions asked through `confirm` and `askText`. Mount it once, at the root. */
export function DialogHost(): ReactElement | null {
  const id = useId();
  useEffect(() => registerDialogHost(id), [id]);
  const request = useDialogStore(({ queue, hosts }) =>
    hosts.at(-1) === id ? queue[0] : undefined,
  );
  if (!request) return null;
  if (request.kind === 'text') {
    return <TextQuestion key={request.id} options={request.options} answer={request.answer} />;
  }
  return (
    <Dialog
      key={request.id}
      {...request.options}
      visible
      onConfirm={() => request.answer('')}
      onCancel={() => request.answer(null)}
    />
  );
}

interface TextQuestionProps {
  options: AskTextOptions;
  answer: DialogRequest['answer'];
}

function TextQuestion({ options, answer }: TextQuestionProps): ReactElement {
  const { label, placeholder, initial, choices, maxLength, requiredMessage, ...dialog } = options;
  const [text, setText] = useState(initial ?? '');
  const [tried, setTried] = useState(false);
  const trimmed = text.trim();
  const excess = countCharacters(trimmed) - (maxLength ?? Infinity);
  const missing = tried && !trimmed ? (requiredMessage ?? 'Fill this in to continue') : undefined;
  return (
    <Dialog
      {...dialog}
      visible
      onConfirm={() => (trimmed && excess <= 0 ? answer(trimmed) : setTried(true))}
      onCancel={() => answer(null)}
    >
      <ReasonField
        common={choices ?? []}
        label={label}
        placeholder={placeholder}
        value={text}
        onChange={setText}
        lines={choices ? 2 : 3}
        autoFocus={!choices}
        error={
          excess > 0 ? `Use at most ${maxLength} characters. Shorten it by ${excess}.` : missing
        }
      />
    </Dialog>
  );
}
