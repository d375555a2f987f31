import { catalogue } from '../catalogue';
import { en } from '../en/notice';
import { fr } from '../fr/notice';

export const noticeText = catalogue({ en, fr });
