import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWording } from "@/lib/i18n";
import { meetWord } from "@/lib/rules/saved-words";
import type { OpenArticle } from "@/lib/rules/study-changes";
import { Button } from "../base/button";
import { Card, Column } from "../base/layout";
import { Body, Footer, Header, Screen } from "../base/screen";
import { AppText } from "../base/text";
import { SaveAll } from "../common/save-all";
import { SaveAction } from "../common/save-word";
import { WordEntry } from "../common/word-entry";

export function KeyWordList({ article, body }: OpenArticle): ReactElement {
  const { t } = useWording();
  return (
    <Screen>
      <Header title={t("keyWords.title")} />
      <Body>
        <AppText tone="muted" lang="en">
          {article.title}
        </AppText>
        <SaveAll words={body.keyWords.map((word) => meetWord(word, body.sentences))} />
        <Column>
          {body.keyWords.map((word) => (
            <Card key={word.id}>
              <WordEntry word={word} pattern={word.pattern} example={word.example}>
                <SaveAction word={meetWord(word, body.sentences)} />
              </WordEntry>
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
