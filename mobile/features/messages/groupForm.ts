import { groupName } from '@student-career/contract/chat/conversations';
import { text } from '@student-career/contract/platform/fields';
import { object } from 'yup';
import type { InferType } from 'yup';

export const groupFormSchema = object({ name: groupName, pictureUrl: text.nullable() });

export type GroupForm = InferType<typeof groupFormSchema>;
