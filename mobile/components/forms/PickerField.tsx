import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { choose, isChosen, type Choice, type Option } from '@/components/ui/choice';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState } from '@/components/ui/States';
import { Field, type FieldProps } from './Field';
import { Opener } from './Opener';

type PickerFieldProps<V extends string> = FieldProps &
  Choice<V> & {
    /** Undefined while loading. */
    options: readonly Option<V>[] | undefined;
    placeholder?: string;
    /** What the list says when there is nothing to choose from. */
    emptyText?: string;
    /** Opens ready for typing if the list is long, for when the user already knows the name. */
    searchFirst?: boolean;
  };

const FITS_A_SCREEN = 8;

export function PickerField<V extends string>(props: PickerFieldProps<V>): ReactElement {
  const {
    label,
    options,
    multiple,
    placeholder = 'Choose…',
    emptyText = 'Nothing to choose from yet.',
  } = props;
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const chosen = (options ?? []).filter((option) => isChosen(props, option.value));
  return (
    <Field {...props}>
      <Opener
        {...props}
        text={chosen.map((option) => option.label).join(', ')}
        placeholder={options ? placeholder : 'Loading…'}
        icon="expand-more"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <Sheet
        visible={open}
        title={label}
        subtitle={multiple ? `${chosen.length} chosen` : undefined}
        onClose={close}
        scroll={false}
        footer={multiple && <Button large label="Done" icon="check" onPress={close} />}
      >
        <List
          divided
          items={options}
          keyOf={(option) => option.value}
          search={{
            label: 'Search',
            autoFocus: props.searchFirst && (options?.length ?? 0) > FITS_A_SCREEN,
            textOf: (option) => `${option.label} ${option.detail ?? ''}`,
          }}
          empty={<EmptyState icon="list" title={emptyText} />}
          renderItem={(option) => (
            <ListRow
              title={option.label}
              detail={option.detail}
              icon={option.icon}
              choice={{
                role: multiple ? 'checkbox' : 'radio',
                checked: isChosen(props, option.value),
              }}
              onPress={() => {
                choose(props, option.value);
                if (!multiple) close();
              }}
            />
          )}
        />
      </Sheet>
    </Field>
  );
}
