package outlets

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"text/template"
	"time"

	"hortai/server/dev/illustration"
)

const (
	htmlContentType     = "text/html; charset=utf-8"
	robotsFile          = "User-agent: *\nDisallow: /search\n"
	relatedArticleCount = 5
)

//go:embed templates
var templateFiles embed.FS

// The templates escape with the html function, whose output is also valid in XML.
var templates = template.Must(template.New("").Funcs(template.FuncMap{"join": strings.Join}).ParseFS(templateFiles, "templates/*"))

type templateData struct {
	Outlet   *outlet
	Labels   pageLabels
	Articles []article
	Article  article
}

// pageLabels are the texts around an article, which the extractor has to leave out.
type pageLabels struct {
	Related, Subscribe, Share, Cookies, Copyright string
}

var labelsByLanguage = map[string]pageLabels{
	"uk": {
		Related: "Читайте також", Subscribe: "Підписуйтесь на наш канал у Telegram", Share: "Поділитися",
		Cookies: "Ми використовуємо файли cookie, щоб сайт працював краще.", Copyright: "Усі права захищено.",
	},
	"en": {
		Related: "Read also", Subscribe: "Subscribe to our newsletter", Share: "Share",
		Cookies: "We use cookies to make this site work better.", Copyright: "All rights reserved.",
	},
	"ru": {
		Related: "Читайте также", Subscribe: "Подписывайтесь на наш канал в Telegram", Share: "Поделиться",
		Cookies: "Мы используем файлы cookie, чтобы сайт работал лучше.", Copyright: "Все права защищены.",
	},
}

// siteHandler serves the web site of one outlet.
type siteHandler struct {
	sites  *Sites
	outlet *outlet
}

func (h siteHandler) buildRoutes() http.Handler {
	routes := http.NewServeMux()
	routes.HandleFunc("GET /{$}", h.serveHomePage)
	routes.HandleFunc("GET /feed.xml", h.serveFeed)
	routes.HandleFunc("GET /news/{slug}", h.serveArticlePage)
	routes.HandleFunc("GET /logo.png", h.serveLogo)
	routes.HandleFunc("GET /images/{fileName}", serveIllustration)
	routes.HandleFunc("GET /robots.txt", func(writer http.ResponseWriter, request *http.Request) {
		serveDocument(writer, request, "text/plain", []byte(robotsFile))
	})
	return routes
}

func (h siteHandler) buildTemplateData() templateData {
	return templateData{
		Outlet:   h.outlet,
		Labels:   labelsByLanguage[h.outlet.Language],
		Articles: h.sites.listPublished(h.outlet, time.Now()),
	}
}

func (h siteHandler) serveHomePage(writer http.ResponseWriter, request *http.Request) {
	serveTemplate(writer, request, "home.html", htmlContentType, h.buildTemplateData())
}

func (h siteHandler) serveFeed(writer http.ResponseWriter, request *http.Request) {
	format := h.outlet.FeedFormat
	serveTemplate(writer, request, format+".xml", "application/"+format+"+xml; charset=utf-8", h.buildTemplateData())
}

func (h siteHandler) serveArticlePage(writer http.ResponseWriter, request *http.Request) {
	data := h.buildTemplateData()
	slug := url.PathEscape(request.PathValue("slug"))
	index := slices.IndexFunc(data.Articles, func(item article) bool { return item.Slug == slug })
	if index < 0 {
		http.NotFound(writer, request)
		return
	}
	data.Article = data.Articles[index]
	otherArticles := slices.Delete(data.Articles, index, index+1)
	data.Articles = otherArticles[:min(relatedArticleCount, len(otherArticles))]

	switch {
	case data.Article.PageHTML != "":
		serveDocument(writer, request, htmlContentType, []byte(data.Article.PageHTML))
	case data.Article.BodyHTML == "":
		http.Error(writer, http.StatusText(http.StatusForbidden), http.StatusForbidden)
	default:
		serveTemplate(writer, request, "article.html", htmlContentType, data)
	}
}

func (h siteHandler) serveLogo(writer http.ResponseWriter, request *http.Request) {
	logo, err := illustration.RenderLogoPNG(h.outlet.Logo)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusNotFound)
		return
	}
	serveDocument(writer, request, "image/png", logo)
}

func serveIllustration(writer http.ResponseWriter, request *http.Request) {
	image, err := illustration.RenderJPEG(strings.TrimSuffix(request.PathValue("fileName"), ".jpg"))
	if err != nil {
		http.Error(writer, err.Error(), http.StatusNotFound)
		return
	}
	serveDocument(writer, request, "image/jpeg", image)
}

func serveTemplate(writer http.ResponseWriter, request *http.Request, templateName, contentType string, data templateData) {
	var document bytes.Buffer
	if err := templates.ExecuteTemplate(&document, templateName, data); err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	serveDocument(writer, request, contentType, document.Bytes())
}

// serveDocument answers conditional requests too.
func serveDocument(writer http.ResponseWriter, request *http.Request, contentType string, document []byte) {
	writer.Header().Set("Content-Type", contentType)
	writer.Header().Set("ETag", fmt.Sprintf(`"%x"`, sha256.Sum256(document)))
	http.ServeContent(writer, request, "", time.Time{}, bytes.NewReader(document))
}
