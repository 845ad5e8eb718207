import { toNestErrors } from "@hookform/resolvers";
import {
  useForm,
  type FieldError,
  type FieldValues,
  type UseFormProps,
  type UseFormReturn,
} from "react-hook-form";
import type * as z from "zod";
import { translateIssue } from "./translateIssue";

/**
 * `useForm` validated by `schema`. It does not use `zodResolver`, because a zod error map cannot override
 * the English messages that domain schemas carry for API clients.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options: Omit<UseFormProps<NoInfer<Input>, unknown, NoInfer<Output>>, "resolver">,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    ...options,
    resolver: (values, _context, resolverOptions) => {
      const result = schema.safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errorsByPath: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        // handleSubmit discards errors under "root", so an issue without a path needs another key.
        errorsByPath[issue.path.join(".") || "form"] ??= { type: issue.code, message: translateIssue(issue) };
      }
      return { values: {}, errors: toNestErrors(errorsByPath, resolverOptions) };
    },
  });
}
