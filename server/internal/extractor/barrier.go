package extractor

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/andybalholm/cascadia"
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/plaintext"
	"hortai/server/internal/sanitizer"
)

const (
	// minArticleLength admits a two-sentence news flash and rejects "Loading…" shells.
	minArticleLength = 80
	// maxTeaserLength is the most text that a paywall or challenge page shows. A restricted page
	// with more was served in full, as metered paywalls do.
	maxTeaserLength = 1200
	// maxNoticeSize is the size in bytes of the longest text node that can be a paywall's notice.
	maxNoticeSize = 400
	// maxConsentLength is the most text that a consent dialog has.
	maxConsentLength = 4000
	// minConsentPhraseCount tells a consent dialog from an article that mentions cookies.
	minConsentPhraseCount = 2
	// stemLength is short enough to match the inflected forms of a word.
	stemLength = 4
	// minStemCount is how many words a subject needs before their absence means something.
	minStemCount = 4
)

var (
	barrierMatcher = cascadia.MustCompile(`#challenge-form, #challenge-running, #cf-wrapper, #px-captcha, iframe[src*="captcha-delivery"], ` +
		`form[action*="//consent."], .paywall, #paywall, .paywall-container, .paywall-message, .gh-post-upgrade-cta`)

	// continuationPhrases mark a paywall wherever on the page they are visible.
	continuationPhrases = []string{
		"subscribe to continue", "subscribe to read", "to continue reading", "to keep reading", "sign in to read", "log in to read",
		"to unlock this article", "is for subscribers only", "is for paying subscribers",
		"щоб продовжити читання", "щоб читати далі", "щоб прочитати повністю", "щоб прочитати статтю", "щоб дочитати", "повний текст доступний",
		"чтобы продолжить чтение", "чтобы читать дальше", "чтобы прочитать полностью", "чтобы прочитать статью", "чтобы дочитать", "полный текст доступен",
	}

	// barrierPhrases count only in the extracted text, since banners and noscript notices on ordinary pages have them too.
	barrierPhrases = []string{
		"checking your browser", "checking if the site connection is secure", "verify you are human", "verifying you are human",
		"verify that you are", "you are not a robot", "you're not a robot", "are you a robot", "enable javascript", "javascript is disabled",
		"needs to review the security of your connection", "you have been blocked", "you don't have permission to access", "cloudflare ray id",
		"unusual traffic from your", "disable your ad blocker", "the page you requested", "the page you are looking for", "the page you're looking for",
		"already a subscriber", "only available to subscribers", "available only to subscribers",
		"перевірка вашого браузера", "перевіряємо ваш браузер", "що ви не робот", "що ви людина", "увімкніть javascript", "вимкніть блокувальник",
		"сторінку не знайдено", "такої сторінки не існує", "сторінка, яку ви шукаєте",
		"лише для передплатників", "тільки для передплатників", "оформіть передплату",
		"проверка вашего браузера", "проверяем ваш браузер", "что вы не робот", "что вы человек", "включите javascript", "отключите блокировщик",
		"страница не найдена", "страница, которую вы ищете", "только для подписчиков", "оформите подписку",
	}

	consentPhrases = []string{
		"we use cookies", "uses cookies", "we and our partners", "we value your privacy", "your consent", "accept all", "reject all",
		"your privacy settings", "manage preferences", "our cookie policy", "our privacy policy", "before you continue", "you agree to", "you consent to",
		"ми використовуємо", "використовує файли cookie", "ми та наші партнери", "ми і наші партнери", "вашу згоду", "ваша згода", "прийняти вс", "прийняти ус",
		"відхилити вс", "ви погоджуєтес",
		"мы используем", "использует файлы cookie", "мы и наши партнеры", "ваше согласие", "принять все", "отклонить все", "вы соглашаетесь",
	}
)

// hasBarrier reports whether the page shows a challenge, consent form or paywall. It runs before
// pruning, which removes a paywall's notice along with other subscription boxes.
func hasBarrier(root *html.Node) bool {
	return cascadia.Query(root, barrierMatcher) != nil || hasContinuationNotice(root)
}

func hasContinuationNotice(node *html.Node) bool {
	if node.Type == html.TextNode {
		return len(node.Data) <= maxNoticeSize && plaintext.ContainsAny(strings.ToLower(node.Data), continuationPhrases)
	}
	if node.DataAtom == atom.Script || node.DataAtom == atom.Template || node.DataAtom == atom.Noscript || sanitizer.IsHidden(node) {
		return false
	}
	for child := range node.ChildNodes() {
		if hasContinuationNotice(child) {
			return true
		}
	}
	return false
}

// isArticleText reports whether text is an article and not a message that stands in its place.
func isArticleText(text string, isRestricted bool) bool {
	length := utf8.RuneCountInString(text)
	if length < minArticleLength {
		return false
	}
	if length > maxConsentLength {
		return true
	}
	text = strings.ReplaceAll(strings.ToLower(text), "’", "'")
	if length <= maxTeaserLength && (isRestricted || plaintext.EndsWithCut(text) || plaintext.ContainsAny(text, barrierPhrases)) {
		return false
	}
	return !strings.Contains(text, "cookie") || countPhrases(text, consentPhrases) < minConsentPhraseCount
}

// isUnrelated reports whether a short text shares no word stem with subject. On a video or photo
// page, the longest text is often the outlet's legal notice.
func isUnrelated(text, subject string) bool {
	var stems []string
	for word := range strings.FieldsFuncSeq(strings.ToLower(subject), func(character rune) bool { return !unicode.IsLetter(character) }) {
		if letters := []rune(word); len(letters) >= stemLength {
			stems = append(stems, string(letters[:stemLength]))
		}
	}
	return len(stems) >= minStemCount && utf8.RuneCountInString(text) <= maxTeaserLength && !plaintext.ContainsAny(strings.ToLower(text), stems)
}

func countPhrases(text string, phrases []string) int {
	return len(slices.DeleteFunc(slices.Clone(phrases), func(phrase string) bool { return !strings.Contains(text, phrase) }))
}
