import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';
import { useExitGuard } from '../../lib/hooks/useExitGuard';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Header } from './Header';
import { Screen } from './Screen';
import { UnsavedChangesDialog } from './UnsavedChangesDialog';

/** What a route passes to a form. The form goes back by itself after a save or a deletion. */
export interface FormProps<TOutput> {
  title: string;
  subtitle?: string;
  onSave: (values: TOutput) => void;
  deletion?: { itemName: string; onDelete: () => void };
}

interface FormScreenProps<TInput extends FieldValues, TOutput>
  extends FormProps<TOutput>, PropsWithChildren {
  form: UseFormReturn<TInput, unknown, TOutput>;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export function FormScreen<TInput extends FieldValues, TOutput>({
  title,
  subtitle,
  onSave,
  deletion,
  form,
  ...screenProps
}: FormScreenProps<TInput, TOutput>): ReactElement {
  const [dialog, setDialog] = useState<'unsaved' | 'delete' | null>(null);
  const { isDirty } = useFormState({ control: form.control });
  const closeDialog = (): void => setDialog(null);
  const openDialog = (name: 'unsaved' | 'delete'): void => {
    Keyboard.dismiss();
    setDialog(name);
  };
  const exitScreen = useExitGuard(isDirty, () => openDialog('unsaved'));

  function submitForm(): void {
    closeDialog();
    void form.handleSubmit((values) => {
      onSave(values);
      exitScreen();
    })();
  }

  return (
    <>
      <Screen
        header={<Header title={title} subtitle={subtitle} />}
        actions={
          <>
            {deletion && (
              <Button label="Delete" variant="danger" onPress={() => openDialog('delete')} />
            )}
            <Button label="Save" variant="primary" onPress={submitForm} />
          </>
        }
        {...screenProps}
      />
      {dialog === 'unsaved' && (
        <UnsavedChangesDialog
          onSave={submitForm}
          onKeepEditing={closeDialog}
          onDiscard={() => {
            closeDialog();
            exitScreen();
          }}
        />
      )}
      {dialog === 'delete' && deletion && (
        <ConfirmDialog
          title={`Delete ${deletion.itemName}?`}
          message="Rounds already started or played are not changed."
          confirmLabel="Delete"
          onClose={closeDialog}
          onConfirm={() => {
            deletion.onDelete();
            exitScreen();
          }}
        />
      )}
    </>
  );
}
