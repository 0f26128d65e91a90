/** Interface text that stays Japanese in every language. */
export const JAPANESE_LABELS = {
  siteGreeting: 'ご安全に！',
  furigana: 'ふりがな',
  trueChoice: '正[ただ]しい',
  falseChoice: '間違[まちが]い',
  roundComplete: 'お疲[つか]れさま でした！',
};
