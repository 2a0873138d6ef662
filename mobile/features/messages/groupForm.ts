import { groupName } from '@student-career/contract/chat';
import { text } from '@student-career/contract/fields';
import { object } from 'yup';
import type { InferType } from 'yup';

export const groupFormSchema = object({ name: groupName, pictureUrl: text.nullable() });

export type GroupForm = InferType<typeof groupFormSchema>;
