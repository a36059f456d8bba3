import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useVoice } from "@/lib/hooks/use-voice";
import { meetWord } from "@/lib/rules/saved-words";
import type { OpenArticle } from "@/lib/rules/study-changes";
import { Button } from "../base/button";
import { Card, Column } from "../base/layout";
import { Body, Footer, Header, Screen } from "../base/screen";
import { AppText } from "../base/text";
import { SaveAll } from "../common/save-all";
import { SaveAction } from "../common/save-word";
import { FoldingWordEntry } from "../common/word-entry";

export function KeyWordList({ article, body }: OpenArticle): ReactElement {
  const { t } = useTranslation();
  const words = body.keyWords.map((word) => meetWord(word, body.sentences));
  useVoice();
  return (
    <Screen>
      <Header title={t("keyWords.title")} />
      <Body>
        <AppText tone="muted" lang="en">
          {article.title}
        </AppText>
        <SaveAll words={words} />
        <Column>
          {words.map((word) => (
            <Card key={word.keyWordId}>
              <FoldingWordEntry word={word} withExample>
                <SaveAction word={word} />
              </FoldingWordEntry>
            </Card>
          ))}
        </Column>
      </Body>
      <Footer>
        <Button
          icon="challenge"
          label={t("keyWords.challenge")}
          onPress={() => router.push({ pathname: "/challenge", params: { article: article.id } })}
          testID="article-challenge"
        />
      </Footer>
    </Screen>
  );
}
