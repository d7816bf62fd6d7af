import { z } from 'zod/v3';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { isWithinLength, MAX_NOTE_LENGTH } from '@/domain/text';

export const noteSchema = z
  .string()
  .refine(
    (note) => isWithinLength(note, MAX_NOTE_LENGTH),
    COMMON_STRINGS.noteTooLong(MAX_NOTE_LENGTH),
  );
