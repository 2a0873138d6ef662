import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import type {
  Control,
  DefaultValues,
  FieldPath,
  FieldValues,
  Resolver,
  UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

/** What every field takes. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** A form checked by a schema of the contract. Submitted values are trimmed and cast by it. */
export const useSchemaForm = <Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: DefaultValues<InferType<Schema>>,
): UseFormReturn<InferType<Schema>> =>
  useForm<InferType<Schema>>({ resolver: yupResolver(schema) as Resolver<InferType<Schema>>, defaultValues });
