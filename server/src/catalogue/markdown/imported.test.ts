import { describe, expect, test } from 'vitest';

import { importedMarkdown } from './imported';

describe('importedMarkdown', () => {
  test.each([
    'GPA > 3.0, team <10',
    'R&D on C++ and C# at 5 * 3 sites, in file_name_style [draft] (50% off-site).',
    'Know React.Component well, and https://example.org/wiki/Help:Contents too.',
    'Use localStorage, querySelector and className in JavaScript, as elasticStage does.',
    'First line\nsecond line\n\nNext paragraph, at https://example.org/a?b=1&c=2',
    '## Role\n\nWork **hard** and *well*.\n\n- One\n  - Inner\n- [Two](https://example.org/two)\n\n1. First\n2. Second',
  ])('leaves %j unchanged', (text) => {
    expect(importedMarkdown(text)).toBe(text);
  });

  test.each([
    ['&lt;p&gt;R&amp;amp;D role&lt;/p&gt;&lt;ul&gt;&lt;li&gt;SQL&lt;/li&gt;&lt;/ul&gt;', 'R&D role\n\n- SQL'],
    ['<p><b>Your tasks:</b></p><ul><li><p>Plan</p></li></ul>', '### Your tasks\n\n- Plan'],
    ['<h1><strong>About</strong></h1><div>Hi<br>there<br><br>Bye</div>', '## About\n\nHi\nthere\n\nBye'],
    ['Responsibilities\n• Plan\n• Build', '### Responsibilities\n\n- Plan\n- Build'],
    ['AI\\\\-powered tools\n\nDuties:* Plan\n* Build', 'AI-powered tools\n\n### Duties\n\n- Plan\n- Build'],
    ['<p><b>Pay:</b>good, <b> really </b>good</p>', '**Pay:** good, **really** good'],
    ['<p>Hi<img src="https://example.org/t.gif"><script>alert(1)</script></p>', 'Hi'],
    ['![tracker](https://example.org/t.gif)Hi', 'Hi'],
    ['<p><a href="javascript:alert(1)">Apply</a></p>', 'Apply'],
    ['The team at\n\n**Acme**\n\nis hiring.', 'The team at **Acme** is hiring.'],
    [
      'You can earn up to\n\n**$55 an hour**\n\n, paid weekly.',
      'You can earn up to **$55 an hour**, paid weekly.',
    ],
    [
      'We pay well.\n\n**Acme**\n\n, a family firm, hires.',
      'We pay well.\n\n**Acme**, a family firm, hires.',
    ],
    [
      '**Who you work with**\n\n**The team**\n\nTen of us.',
      '### Who you work with\n\n### The team\n\nTen of us.',
    ],
    [
      'Relocation:Not offered\nWe bake.The ovens are hot.',
      'Relocation: Not offered\nWe bake. The ovens are hot.',
    ],
    [
      `Starts: OctoberIn a year, see LinkedIn for${' more'.repeat(40)}`,
      `Starts: October\n\nIn a year, see LinkedIn for${' more'.repeat(40)}`,
    ],
    ['Knowledge* Bread\n* Cake', 'Knowledge\n\n- Bread\n- Cake'],
    ['Shift: Days;Evenings;Non-standard', 'Shift: Days; Evenings; Non-standard'],
    [
      '**Plan and****Manage the work** for the**Leeds**team',
      '**Plan and Manage the work** for the **Leeds** team',
    ],
    [
      'Fix real problemsCompetitive salaryGenerous leave and dental coverParental leave',
      'Fix real problems\nCompetitive salary\nGenerous leave and dental cover\nParental leave',
    ],
    [
      `OverviewLearn to bake.Secondly, to sell.AssessmentOne exam${' more'.repeat(40)}`,
      `### Overview\n\nLearn to bake.\n\nSecondly, to sell.\n\nAssessment\n\nOne exam${' more'.repeat(40)}`,
    ],
    ['Cafe\u0301 work', 'Café work'],
    ['<p>You work with data.Fluent in French.</p>', 'You work with data. Fluent in French.'],
    ['<p>Call </p><p><b>Ana </b></p><p> , our chef.</p>', 'Call **Ana**, our chef.'],
    ['Know List<String> well', 'Know List\\<String> well'],
    ['Know the <script> tag, and CSS', 'Know the \\<script> tag, and CSS'],
    ['Hi<script>alert(1)</script> there', 'Hi there'],
  ])('turns %j into %j', (source, stored) => {
    expect(importedMarkdown(source)).toBe(stored);
  });
});
