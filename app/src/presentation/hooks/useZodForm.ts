import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form held to the same schema that the server applies. `handleSubmit` hands over the parsed values. */
export function useZodForm<Typed extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
): UseFormReturn<Typed, unknown, Parsed> {
  return useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
}
