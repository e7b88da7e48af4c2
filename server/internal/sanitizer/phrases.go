package sanitizer

import "regexp"

// The vocabulary of boilerplate, in Ukrainian, Russian and English. Phrases are lower case, with
// ASCII apostrophes. «Нагадаємо» and "Background" are absent on purpose: they introduce editorial text.
var (
	// boilerplateNames are class and id words in the form that htmlnode.GetNameWords returns.
	boilerplateNames = []string{
		"-ad-", "-ads-", "-adv-", "-advert", "-adsbygoogle-", "-adfox-", "-dfp-", "-reklama-", "-banner-", "-promo-", "-sponsored-",
		"-outbrain-", "-taboola-", "-mgid-",
		"-related", "-read-also-", "-readalso-", "-also-read-", "-read-more-", "-readmore-", "-see-also-", "-read-next-",
		"-more-stories-", "-recommended-", "-recommendations-", "-recirc", "-most-popular-", "-most-read-", "-trending-", "-yarpp-",
		"-subscribe-", "-newsletter", "-signup-", "-sign-up-", "-donate-", "-donation-", "-patreon-",
		"-comments-", "-comment-list-", "-comment-form-", "-disqus-",
		"-share-", "-sharing-", "-sharedaddy-", "-addthis-", "-addtoany-", "-feedflare-", "-social-links-", "-social-icons-", "-social-buttons-",
		"-breadcrumb", "-soc-",
		// Drupal prints these fields of an article around its text.
		"-field-name-title-", "-field-name-uid-", "-field-name-created-", "-field-name-field-tags-",
	}

	// relatedLabels introduce links to other articles. Alone on a line, they are removed with the
	// links that follow; within a line, only before a colon or a link.
	relatedLabels = []string{
		"читайте", "читайте ще", "читайте більше", "читайте далі", "читайте по темі", "читайте за темою", "читайте на цю тему",
		"читайте також", "також читайте", "читати також", "читай також", "читати далі", "читати більше", "читати повністю",
		"дивіться також", "також дивіться", "слухайте також", "по темі", "за темою", "до теми", "на цю тему", "більше на тему", "ще по темі",
		"новини за темою", "новини по темі", "матеріали за темою", "матеріали по темі", "схожі новини", "інші новини", "більше новин",
		"останні новини", "новини партнерів", "вас може зацікавити", "вас також можуть зацікавити новини", "вам може бути цікаво",
		"читайте также", "также читайте", "читайте еще", "читайте ещё", "читайте по теме", "читать также", "читать далее", "читать полностью",
		"смотрите также", "по теме", "еще по теме", "новости по теме", "материалы по теме", "похожие новости", "другие новости",
		"последние новости", "новости партнеров", "вас может заинтересовать", "вас также могут заинтересовать новости",
		"read", "read also", "also read", "read more", "read next", "see also", "see more", "also see", "more", "watch", "watch more",
		"related", "related article", "related articles", "related story", "related stories", "related news", "related posts",
		"related content", "related coverage", "related links", "related video", "more stories", "more news", "more on this", "further reading",
		"recommended", "recommended for you", "you may also like", "you might also like", "don't miss", "must read", "up next",
		"trending", "most popular", "most read", "continue reading",
	}

	// relatedLabelPrefixes start a label that ends in the outlet's name or a topic, and a colon.
	relatedLabelPrefixes = []string{"читайте ", "також читайте", "также читайте", "read more ", "more from ", "more on "}

	// interfaceLabels are whole lines left over from buttons, ad slots and players.
	interfaceLabels = []string{
		"реклама", "на правах реклами", "на правах рекламы", "відео дня", "видео дня", "поділитися", "поділитись", "поделиться",
		"коментарі", "комментарии", "підписатися", "підписатись", "подписаться", "завантаження", "загрузка",
		"advertisement", "advertisements", "advertising", "advert", "ad", "sponsored", "sponsored content", "story continues below",
		"story continues below advertisement", "article continues below", "article continues after advertisement",
		"continue reading below", "scroll to continue with content", "share", "share this", "share this article", "share this story",
		"tweet", "like this", "loading", "like loading", "comments", "leave a comment", "subscribe",
	}

	// noticePrefixes start a sentence that is boilerplate whatever follows.
	noticePrefixes = []string{
		"читайте також", "також читайте", "читати також", "читай також", "дивіться також", "читайте нас", "читай нас",
		"читайте также", "также читайте", "читать также", "смотрите также",
		"якщо ви помітили помилку", "якщо ви знайшли помилку", "помітили помилку", "знайшли помилку", "побачили помилку",
		"если вы заметили ошибку", "если вы нашли ошибку", "заметили ошибку", "нашли ошибку",
		"усі права захищен", "всі права захищен", "все права защищены", "all rights reserved", "copyright ©", "copyright 2", "©",
		"використання матеріалів сайту", "використання будь-яких матеріалів", "при використанні матеріалів сайту", "передрук матеріалів",
		"использование материалов сайта", "использование любых материалов", "при использовании материалов сайта", "перепечатка материалов",
		"follow us", "like us on", "click here to", "click here for", "this material may not be published",
		"your browser does not support", "please enable javascript", "ваш браузер не підтримує", "ваш браузер не поддерживает",
	}

	// An appeal is a sentence that starts with one of appealVerbs and names one of appealObjects.
	appealVerbs = []string{
		"підписуйт", "підписуйс", "підпишіть", "підпишись", "приєднуйт", "долучайт", "стежте", "слідкуйте", "підтримай", "підтримати",
		"ставайте", "станьте", "читайте", "отримуйте", "більше новин", "ще більше новин", "додайте",
		"термінові новини", "оперативні новини", "головні новини", "поділіться",
		"подписывайт", "подпишит", "присоединяйт", "следите", "поддержите", "поддержать", "получайте", "больше новостей", "добавьте", "поделитесь",
		"subscribe ", "sign up ", "follow ", "join ", "support ", "become a ", "please consider ", "please support ", "donate ", "get our ", "get the ",
		"your support ",
	}
	// appealLeadIns start a sentence in which the appeal comes later, outside any quotation.
	appealLeadIns = []string{
		"також ", "щоб ", "аби ", "всі новини", "усі новини", "всі актуальні", "усі актуальні", "більше ", "ще більше ", "найважливіші ", "будьте ",
		"также ", "чтобы ", "все новости", "больше ",
	}
	lateAppealPattern = regexp.MustCompile(`^[^"«“„]* ((підписуйте?с[ья]|підписуйся|підпишіться|подписывайтесь|подпишитесь) на наш|приєднуйтес[ья] до на[сш]|` +
		`читайте (у|в|на) (нашому|нашем) (telegram|телеграм|viber|whatsapp|канал))`)
	appealObjects = []string{
		" telegram", " телеграм", " viber", " вайбер", " whatsapp", " facebook", " фейсбук", " instagram", " інстаграм", " инстаграм",
		" youtube", " ютуб", " twitter", " tiktok", " google ", " patreon", " патреон",
		" нас ", " наш ", " нашу ", " наші ", " наши ", " нашого ", " нашому ", " нашему ", " нашої ", " нами ",
		" розсилк", " рассылк", " соцмереж", " соцсет", " журналістику ", " журналистику ", " редакцію ", " редакцию ",
		" us on ", " support us ", " our channel", " newsletter", " inbox ", " journalism ", " member ", " subscriber ", " patron ",
	}

	// editorialWords tell advice to follow an authority's channel, or a report on funding, from an appeal.
	editorialWords = []string{" офіційн", " официальн", " official ", " support for ", " support from ", " support of ", " said "}

	// continuationLabels start the link with which a CMS ends an excerpt.
	continuationLabels = []string{
		"читати ", "читайте далі ", "читайте повністю ", "далі ", "детальніше ", "докладніше ", "продовжити читання ",
		"читать ", "далее ", "подробнее ", "read more ", "read the ", "read full ", "continue reading ", "more ",
	}

	// A WordPress feed footer starts with one of footerPrefixes and contains one of footerPhrases.
	footerPrefixes = []string{"the post ", "the article ", "запис ", "допис ", "публікація ", "стаття ", "повідомлення ", "сообщение ", "запись "}
	footerPhrases  = []string{
		" appeared first on ", " first appeared on ", " спершу з'явиться на ", " вперше з'явився на ", " спочатку з'явився на ",
		" появились сначала на ", " впервые появилась на ", " впервые появилась ",
	}
)
