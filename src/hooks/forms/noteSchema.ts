import * as z from 'zod/mini';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { isWithinLength, MAX_NOTE_LENGTH } from '@/domain/text';

export const noteSchema = z
  .string()
  .check(
    z.refine(
      (note) => isWithinLength(note, MAX_NOTE_LENGTH),
      COMMON_STRINGS.noteTooLong(MAX_NOTE_LENGTH),
    ),
  );
