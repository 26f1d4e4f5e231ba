import {
  createContext,
  createRef,
  type ReactNode,
  type RefObject,
  useEffect,
  useState,
} from 'react';
import { Form, useForm, useFormState } from 'react-final-form';
import { Keyboard, type TextInputInstance } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import { applyFormValues } from '../../lib/connectionList/applyFormValues';
import {
  type ConnectionDraft,
  type ConnectionFormValues,
  type FieldErrors,
  toFormValues,
} from '../../lib/connectionList/connectionForm';
import {
  cacheSshKeys,
  parseCredentials,
} from '../../lib/connectionList/parseCredentials';
import { describeError } from '../../lib/describeError';

interface FormHandles {
  /** The mounted inputs, by field name. */
  inputs: Map<string, TextInputInstance | null>;
  /** What Enter runs in a single-line field. */
  submitRef: RefObject<(() => unknown) | null>;
  /** The result of the latest valid submit. */
  draft?: ConnectionDraft;
}

const FormHandlesContext = createContext<FormHandles | undefined>(undefined);

export function useFormHandles(): FormHandles {
  return useRequiredContext(FormHandlesContext, 'ConnectionForm');
}

function describeFieldErrors(errors: FieldErrors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(errors).map(([name, error]) => [
      name,
      describeError(error).message,
    ]),
  );
}

function waitForPaint(): Promise<void> {
  return new Promise((resolve) =>
    requestAnimationFrame(() => setTimeout(resolve, 0)),
  );
}

/** Keeps hidden fields registered: `useField` resets an unregistered field when it mounts. */
function FieldRegistration({ children }: { children: ReactNode }) {
  const form = useForm();
  useEffect(() => {
    const unsubscribers = Object.keys(form.getState().values).map((name) =>
      form.registerField(name, () => undefined, {}),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [form]);
  return children;
}

interface ConnectionFormProps {
  original: ConnectionDraft;
  validate: (values: ConnectionFormValues) => FieldErrors;
  children: ReactNode;
}

/** Holds a connection's fields, secrets included, in component state only. */
export function ConnectionForm({
  original,
  validate,
  children,
}: ConnectionFormProps) {
  const { credentialParser } = useServices();
  const [parser] = useState(() => cacheSshKeys(credentialParser));
  const [initialValues] = useState(() => toFormValues(original));
  const [handles] = useState<FormHandles>(() => ({
    inputs: new Map(),
    submitRef: createRef(),
  }));

  const parseValues = async (values: ConnectionFormValues) => {
    // Decrypting a key blocks JavaScript, so the progress state has to show first.
    await waitForPaint();
    const result = await parseCredentials(values, parser);
    if (!result.isValid) return describeFieldErrors(result.errors);
    handles.draft = applyFormValues(original, result.values);
    return undefined;
  };

  return (
    <FormHandlesContext value={handles}>
      <Form<ConnectionFormValues>
        initialValues={initialValues}
        subscription={{}}
        validate={(values) => describeFieldErrors(validate(values))}
        onSubmit={parseValues}
        render={() => <FieldRegistration>{children}</FieldRegistration>}
      />
    </FormHandlesContext>
  );
}

export function useFormValues(): ConnectionFormValues {
  return useFormState<ConnectionFormValues>({ subscription: { values: true } })
    .values;
}

/**
 * The returned function validates the form and resolves with its draft. If a
 * field is invalid, it focuses that field and resolves with undefined.
 */
export function useSubmitDraft() {
  const form = useForm<ConnectionFormValues>();
  const handles = useFormHandles();
  return async (): Promise<ConnectionDraft | undefined> => {
    handles.draft = undefined;
    await form.submit();
    const { errors, submitErrors } = form.getState();
    const [invalidName] = Object.keys({ ...errors, ...submitErrors });
    if (invalidName) handles.inputs.get(invalidName)?.focus();
    else Keyboard.dismiss();
    return handles.draft;
  };
}
