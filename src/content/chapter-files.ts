import chapter1Questions from '../../content/01-safety-basics/questions.json';
import chapter1Terms from '../../content/01-safety-basics/terms.json';
import chapter2Questions from '../../content/02-protective-equipment/questions.json';
import chapter2Terms from '../../content/02-protective-equipment/terms.json';
import chapter3Questions from '../../content/03-scaffolding/questions.json';
import chapter3Terms from '../../content/03-scaffolding/terms.json';
import chapter4Questions from '../../content/04-machinery-electrical/questions.json';
import chapter4Terms from '../../content/04-machinery-electrical/terms.json';
import chapter5Questions from '../../content/05-five-s/questions.json';
import chapter5Terms from '../../content/05-five-s/terms.json';
import chapter6Questions from '../../content/06-laws/questions.json';
import chapter6Terms from '../../content/06-laws/terms.json';
import chapter7Questions from '../../content/07-greetings/questions.json';
import chapter7Terms from '../../content/07-greetings/terms.json';
import chapter8Questions from '../../content/08-work-types/questions.json';
import chapter8Terms from '../../content/08-work-types/terms.json';
import chapter9Questions from '../../content/09-methods-terms/questions.json';
import chapter9Terms from '../../content/09-methods-terms/terms.json';

export const CHAPTER_FILES = [
  { chapterId: 1, terms: chapter1Terms, questions: chapter1Questions },
  { chapterId: 2, terms: chapter2Terms, questions: chapter2Questions },
  { chapterId: 3, terms: chapter3Terms, questions: chapter3Questions },
  { chapterId: 4, terms: chapter4Terms, questions: chapter4Questions },
  { chapterId: 5, terms: chapter5Terms, questions: chapter5Questions },
  { chapterId: 6, terms: chapter6Terms, questions: chapter6Questions },
  { chapterId: 7, terms: chapter7Terms, questions: chapter7Questions },
  { chapterId: 8, terms: chapter8Terms, questions: chapter8Questions },
  { chapterId: 9, terms: chapter9Terms, questions: chapter9Questions },
];
