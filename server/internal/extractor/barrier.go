package extractor

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/andybalholm/cascadia"
	"golang.org/x/net/html"
)

const (
	// minArticleLength admits a two-sentence news flash and rejects "Loading…" shells.
	minArticleLength = 80
	// maxTeaserLength is the most text that a paywall or challenge page shows. A restricted page
	// with more was served in full, as metered paywalls do.
	maxTeaserLength = 1200
	// maxConsentLength is the most text that a consent dialog has.
	maxConsentLength = 4000
	// minConsentPhraseCount tells a consent dialog from an article that mentions cookies.
	minConsentPhraseCount = 2
)

var (
	barrierMatcher = cascadia.MustCompile(`#challenge-form, #challenge-running, #cf-wrapper, #px-captcha, iframe[src*="captcha-delivery"], ` +
		`form[action*="//consent."], .paywall, #paywall, .paywall-container, .paywall-message, .gh-post-upgrade-cta`)

	// barrierPhrases address the visitor, so reporting about paywalls or bots does not contain them.
	barrierPhrases = []string{
		"checking your browser", "checking if the site connection is secure", "verify you are human", "verifying you are human",
		"verify that you are", "you are not a robot", "you're not a robot", "are you a robot", "enable javascript", "javascript is disabled",
		"needs to review the security of your connection", "you have been blocked", "you don't have permission to access", "cloudflare ray id",
		"unusual traffic from your", "disable your ad blocker", "the page you requested", "the page you are looking for", "the page you're looking for",
		"subscribe to continue", "subscribe to read", "to continue reading", "sign in to read", "log in to read", "already a subscriber",
		"is for subscribers only", "is for paying subscribers", "only available to subscribers", "available only to subscribers",
		"перевірка вашого браузера", "перевіряємо ваш браузер", "що ви не робот", "що ви людина", "увімкніть javascript", "вимкніть блокувальник",
		"сторінку не знайдено", "такої сторінки не існує", "щоб продовжити читання", "щоб читати далі", "щоб прочитати повністю", "щоб дочитати",
		"лише для передплатників", "тільки для передплатників", "доступний передплатникам", "доступна передплатникам", "оформіть передплату", "вже є передплата",
		"проверка вашего браузера", "проверяем ваш браузер", "что вы не робот", "что вы человек", "включите javascript", "отключите блокировщик",
		"страница не найдена", "чтобы продолжить чтение", "чтобы читать дальше", "чтобы прочитать полностью", "чтобы дочитать",
		"только для подписчиков", "только подписчикам", "оформите подписку", "уже есть подписка",
	}

	consentPhrases = []string{
		"we use cookies", "uses cookies", "we and our partners", "we value your privacy", "your consent", "accept all", "reject all",
		"your privacy settings", "manage preferences", "our cookie policy", "our privacy policy", "before you continue", "you agree to", "you consent to",
		"ми використовуємо", "використовує файли cookie", "ми та наші партнери", "ми і наші партнери", "вашу згоду", "ваша згода", "прийняти вс", "прийняти ус",
		"відхилити вс", "ви погоджуєтес",
		"мы используем", "использует файлы cookie", "мы и наши партнеры", "ваше согласие", "принять все", "отклонить все", "вы соглашаетесь",
	}
)

// hasBarrierElement reports whether the page has the markup of a challenge, consent form or paywall.
func hasBarrierElement(root *html.Node) bool {
	return cascadia.Query(root, barrierMatcher) != nil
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
	if length <= maxTeaserLength && (isRestricted || countPhrases(text, barrierPhrases) > 0) {
		return false
	}
	return !strings.Contains(text, "cookie") || countPhrases(text, consentPhrases) < minConsentPhraseCount
}

func countPhrases(text string, phrases []string) int {
	return len(slices.DeleteFunc(slices.Clone(phrases), func(phrase string) bool { return !strings.Contains(text, phrase) }))
}
