export const isYes = (text: string): boolean => /^(true|yes|y|1|x|ja|oui|wahr|vrai|remote)$/i.test(text);

export const isNo = (text: string): boolean => /^(false|no|n|0|nein|non|falsch|faux)$/i.test(text);
