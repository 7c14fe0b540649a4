import { string } from 'yup';

import { i18n } from '../../../i18n';

/** Spaces are part of a password, so it is not trimmed. */
export const passwordRule = string().required(() => i18n.t('validation.required'));
