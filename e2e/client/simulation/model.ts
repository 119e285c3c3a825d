/**
 * What the records should be after some intents, each taken once. It is written apart from core's
 * rules, so that it can disagree with them.
 */
export function createModel() {
  const things = new Map();
  let locale = null;

  function take({ type, name, id, fields }) {
    const thing = things.get(name);
    if (type === 'profile') locale = fields.locale;
    else if (type === 'add' && thing) thing.ids.add(id);
    else if (type === 'add') things.set(name, { ids: new Set([id]), fields });
    else if (!thing?.ids.has(id)) return;
    else if (type === 'remove') things.delete(name);
    else thing.fields = { ...thing.fields, ...fields };
  }

  const summary = () => ({
    locale,
    ...Object.fromEntries([...things].map(([name, { fields }]) => [name, fields])),
  });
  return { take, summary };
}

/** Each record with the name and the fields that the model knows it by. */
export function thingsIn({ basket, list, watched }) {
  const thing = (where, id, term, fields) => ({ where, id, name: `${where} ${term}`, fields });
  return [
    ...basket.map(({ id, term, quantity }) => thing('basket', id, term, { quantity })),
    ...list.map(({ id, snapshotName, quantity, bought }) =>
      thing('list', id, snapshotName, { quantity, bought }),
    ),
    ...watched.map(({ id, term, notify }) => thing('watched', id, term, { notify })),
  ];
}

export function summaryOf(records) {
  const summary = { locale: records.profile.locale };
  for (const { name, fields } of thingsIn(records))
    summary[name] = name in summary ? 'twice' : fields;
  return summary;
}
