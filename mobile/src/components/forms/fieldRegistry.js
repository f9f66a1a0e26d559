const topOf = (view) =>
  new Promise((resolve) => view.measureInWindow((_left, top) => resolve(top)));

/** The fields that a form has on screen, each as `{ view, show }`. */
export function createFieldRegistry() {
  const fields = new Map();

  return {
    has: (name) => fields.has(name),

    show: (name) => fields.get(name).show(),

    add(name, field) {
      fields.set(name, field);
      return () => {
        fields.delete(name);
      };
    },

    /** Goes by place on the screen, since fields that come and go register out of order. */
    async revealFirst(isWanted) {
      const wanted = [...fields].filter(([name]) => isWanted(name));
      const tops = await Promise.all(wanted.map(([, { view }]) => topOf(view)));
      const [name] = wanted[tops.indexOf(Math.min(...tops))] ?? [];
      fields.get(name)?.show();
    },
  };
}
