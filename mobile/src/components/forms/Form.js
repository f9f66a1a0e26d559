import { createContext, useContext } from 'react';
import { FormProvider } from 'react-hook-form';

const SchemaFormContext = createContext(null);

/** The result of `useSchemaForm`, from anywhere inside its `Form`. */
export const useEnclosingForm = () => useContext(SchemaFormContext);

/** Draws nothing, so it can stand around a whole `Screen` and reach its footer too. */
export default function Form({ form, children }) {
  return (
    <SchemaFormContext value={form}>
      <FormProvider {...form}>{children}</FormProvider>
    </SchemaFormContext>
  );
}
