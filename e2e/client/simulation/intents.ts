import { anOffer, aStore } from '../../../core/test/support/offers';
import { thingsIn } from './model';

// Few, so that the two phones often add and change the same ones.
const store = aStore();
const offers = ['milk', 'eggs'].map((name) => anOffer(name, 199, { source: 'flyer' }));

function add(phone, { pick }) {
  const offer = pick(offers);
  const where = pick(['basket', 'list', 'watched']);
  const refusal =
    where === 'list' ? phone.list.save({ offer, store }) : phone[where].add(offer.name);
  if (refusal) return null;
  return {
    type: 'add',
    ...thingsIn(phone.records()).find(({ name }) => name === `${where} ${offer.name}`),
  };
}

function change(phone, { below }, thing) {
  const { where, id } = thing;
  let fields;
  if (where === 'watched') {
    fields = { notify: !thing.fields.notify };
    phone.watched.change(id, fields);
  } else if (where === 'list' && below(2)) {
    fields = { bought: !thing.fields.bought };
    phone.list.setBought(id, fields.bought);
  } else {
    fields = { quantity: 1 + below(99) };
    phone[where].setQuantity(id, fields.quantity);
  }
  return { ...thing, type: 'change', fields };
}

function remove(phone, _, thing) {
  phone.removed = { thing, undo: phone[thing.where].remove(thing.id) };
  return { ...thing, type: 'remove' };
}

function undo(phone) {
  const { removed } = phone;
  phone.removed = null;
  return removed?.undo().length === 0 ? { ...removed.thing, type: 'add' } : null;
}

function setLocale(phone, { pick }) {
  const locale = pick(['en', 'de', 'fr'].filter((one) => one !== phone.records().profile.locale));
  phone.changeProfile({ locale });
  return { type: 'profile', name: 'profile', fields: { locale } };
}

/** Makes one edit as a screen would, and says what she meant by it. Null if the phone refused. */
export function editAtRandom(phone, chance) {
  const thing = chance.pick(thingsIn(phone.records()));
  const action = thing
    ? chance.pick([add, add, change, change, change, remove, remove, undo, setLocale])
    : add;
  return action(phone, chance, thing);
}
