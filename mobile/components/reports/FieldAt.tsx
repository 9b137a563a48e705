import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { get, type FieldError, type FieldErrors } from 'react-hook-form';
import { View } from 'react-native';

interface FormPlaces {
  errors: FieldErrors;
  /** Each field's view, by the path of its value. */
  views: Map<string, View>;
}

export const FormPlacesContext = createContext<FormPlaces>({ errors: {}, views: new Map() });

export const messageAt = (errors: FieldErrors, path: string): string | undefined =>
  (get(errors, path) as FieldError | undefined)?.message;

/** For a field that the answers have hidden: one that holds up the form must show all the same. */
export function useHasIssue(): (path: string) => boolean {
  const { errors } = useContext(FormPlacesContext);
  return (path) => messageAt(errors, path) !== undefined;
}

interface FieldAtProps {
  path: string;
  children: (error: string | undefined) => ReactNode;
}

/** Hands a field its issue, and notes where it is so that a refused form can scroll to it. */
export function FieldAt({ path, children }: FieldAtProps): ReactElement {
  const { errors, views } = useContext(FormPlacesContext);
  return (
    <View
      collapsable={false}
      ref={(view) => void (view ? views.set(path, view) : views.delete(path))}
    >
      {children(messageAt(errors, path))}
    </View>
  );
}
