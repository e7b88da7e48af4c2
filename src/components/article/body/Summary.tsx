import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { PLAIN_FORMAT } from '@/domain/body/blocks';

import { SelectableText } from './SelectableText';

const RULES: RenderRules = {
  body: ({ key }, children) => (
    <View key={key} className="gap-4">
      {children}
    </View>
  ),
  paragraph: ({ key }, children) => <View key={key}>{children}</View>,
  textgroup: ({ key, children }) => {
    const spans = children.map(({ content }) => ({ ...PLAIN_FORMAT, text: content }));
    return <SelectableText key={key} paragraphs={[spans]} />;
  },
};

export function Summary({ text }: { text: string }): ReactElement {
  // A summary is an outlet's plain text. The `zero` preset finds paragraphs and no other syntax.
  const [parser] = useState(() => MarkdownIt('zero'));
  return (
    <Markdown markdownit={parser} rules={RULES}>
      {text}
    </Markdown>
  );
}
