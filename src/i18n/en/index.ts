import core from './core.json';
import crate from './crate.json';
import detail from './detail.json';
import form from './form.json';
import lookup from './lookup.json';
import importer from './importer.json';
import settings from './settings.json';
import sync from './sync.json';
import watch from './watch.json';

export default {
  ...core,
  ...crate,
  ...detail,
  ...form,
  ...lookup,
  ...importer,
  ...settings,
  ...sync,
  ...watch,
};
